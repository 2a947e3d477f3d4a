import type {NativeComponents} from '@shared/nativeComponents';

import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserIconGlyph} from './BrowserIconGlyph';
import {BrowserStyledTextInput} from './BrowserStyledTextInput';
import {BrowserWebView} from './BrowserWebView';

export const browserComponents: NativeComponents = {
  IconGlyph: BrowserIconGlyph,
  DateTimePicker: BrowserDateTimePicker,
  StyledTextInput: BrowserStyledTextInput,
  WebView: BrowserWebView,
};
