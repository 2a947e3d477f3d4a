import {TextInput} from 'react-native';

import type {StyledTextInputProps} from '@shared/nativeComponents';

/** TextInput takes its text from its children, and refuses value beside them. */
export function NativeStyledTextInput(props: StyledTextInputProps) {
  return <TextInput {...props} value={undefined} />;
}
