import {Fragment} from 'react';

import {findMergeTags} from '@domain';
import {Text, type TextProps} from '@shared/components';
import {useTheme} from '@shared/theme';

function MergeTag({text, isKnown}: {text: string; isKnown: boolean}) {
  const tone = isKnown ? 'primary' : 'danger';
  return (
    <Text color={tone} style={{backgroundColor: useTheme().tints[tone]}}>
      {text}
    </Text>
  );
}

/** A campaign's body, with its merge tags highlighted and unknown ones marked as errors. */
export function MergeTagText({body, ...textProps}: TextProps & {body: string}) {
  const tags = findMergeTags(body);
  return (
    <Text {...textProps}>
      {body.slice(0, tags[0]?.startIndex)}
      {tags.map((tag, index) => (
        <Fragment key={tag.startIndex}>
          <MergeTag {...tag} />
          {body.slice(tag.endIndex, tags[index + 1]?.startIndex)}
        </Fragment>
      ))}
    </Text>
  );
}
