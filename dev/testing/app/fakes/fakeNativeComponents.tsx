import {View} from 'react-native';

import {NativeStyledTextInput} from '@core/nativeComponents/NativeStyledTextInput';
import type {NativeComponents} from '@shared/nativeComponents';

/** Tests find these by testID and call their props with fireEvent(element, 'confirm', date). */
export const fakeNativeComponents: NativeComponents = {
  IconGlyph: ({name}) => <View testID={`icon-${name}`} />,
  DateTimePicker: ({mode}) => <View testID={`${mode}-picker`} />,
  StyledTextInput: NativeStyledTextInput,
  WebView: ({url}) => <View testID="web-view" accessibilityValue={{text: url}} />,
};
