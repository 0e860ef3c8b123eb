import type Ionicons from '@expo/vector-icons/Ionicons';

export type Unsubscribe = () => void;

/** An Ionicon, or the one glyph that Ionicons lacks. */
export type GlyphName = keyof typeof Ionicons.glyphMap | 'monument';
