import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import {createContext, useContext, type ComponentType, type Ref} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

export type IconName = MaterialDesignIconsIconName;

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

/**
 * A modal picker for one date or one time, presented for as long as it is mounted. Each Date
 * carries a wall-clock value in its UTC fields, so the device's time zone never shifts it.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A multiline input whose child is a Text that repeats value with colored ranges. */
export interface StyledTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export interface WebViewProps {
  url: string;
  /** A navigation to a URL with this prefix is cancelled and reported through onRedirect. */
  redirectUrl: string;
  onRedirect: (url: string) => void;
  onError: () => void;
}

/** Components with native code. The entry point supplies them. */
export interface NativeComponents {
  IconGlyph: ComponentType<IconGlyphProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  StyledTextInput: ComponentType<StyledTextInputProps>;
  WebView: ComponentType<WebViewProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  const components = useContext(NativeComponentsContext);
  if (!components) {
    throw new Error('useNativeComponents requires a UiProvider ancestor');
  }
  return components;
}
