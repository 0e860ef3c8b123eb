import type Ionicons from '@expo/vector-icons/Ionicons';

export type Unsubscribe = () => void;

export type GlyphName = keyof typeof Ionicons.glyphMap;
