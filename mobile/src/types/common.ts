import type Ionicons from '@expo/vector-icons/Ionicons';

export type Unsubscribe = () => void;

export type IconName = keyof typeof Ionicons.glyphMap;
