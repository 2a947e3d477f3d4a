import type {PropsWithChildren} from 'react';

import {Row, Text} from '@shared/components';

/** A centered question, followed by the link that answers it. */
export function PromptRow({prompt, children}: PropsWithChildren<{prompt: string}>) {
  return (
    <Row gap="xs" justify="center" isWrapping>
      <Text color="textSecondary">{prompt}</Text>
      {children}
    </Row>
  );
}
