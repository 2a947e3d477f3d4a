import {Text} from '@shared/components';

/** A row's subtitle, with the field's error on a line below it. */
export function FieldSubtitle({text, error}: {text: string; error: string | undefined}) {
  return (
    <>
      {text}
      {error ? <Text role="alert" color="danger">{`\n${error}`}</Text> : null}
    </>
  );
}
