import {Fragment} from 'react';

import {findMergeTags} from '@domain';
import {Text} from '@shared/components';

/** A campaign's body, with its merge tags emphasized. */
export function MergeTagText({body}: {body: string}) {
  const tags = findMergeTags(body);
  return (
    <Text selectable>
      {body.slice(0, tags[0]?.startIndex)}
      {tags.map(({text, startIndex, endIndex}, index) => (
        <Fragment key={startIndex}>
          <Text color="primary" weight="semibold">
            {text}
          </Text>
          {body.slice(endIndex, tags[index + 1]?.startIndex)}
        </Fragment>
      ))}
    </Text>
  );
}
