import type { ReactNode } from 'react';

import { splitLinks } from '@/shared/format/links';
import { useLinkOpener } from '@/shared/lib/use-link-opener';

import { ErrorNotice } from './notice';
import { Text } from './text';

/** A user's plain text, in which only web links and phone numbers can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { openLink, error } = useLinkOpener();
  return (
    <>
      <Text>
        {splitLinks(text).map(({ text: partText, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color="primary"
              isUnderlined
              onPress={() => openLink(url)}
            >
              {partText}
            </Text>
          ) : (
            partText
          ),
        )}
      </Text>
      <ErrorNotice message={error} />
    </>
  );
}
