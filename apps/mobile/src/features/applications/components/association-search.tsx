import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Trees from 'lucide-react-native/icons/trees';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import {
  loadNextPage,
  NextPageButton,
  type PagedQuery,
} from '@/shared/components/screen/list-screen';
import { QueryContent } from '@/shared/components/screen/query-content';
import { Screen, useContentStyle } from '@/shared/components/screen/screen';
import { useRefreshControl } from '@/shared/components/screen/use-refresh-control';
import { IconButton } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Icon } from '@/shared/components/ui/icon';
import { Input } from '@/shared/components/ui/input';
import { SkeletonRows } from '@/shared/components/ui/skeleton';
import { Text } from '@/shared/components/ui/text';
import { MAX_NAME_LENGTH } from '@/shared/forms/schemas';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { openJoinForm } from '../lib/navigation';
import { useAssociationSearch } from '../lib/use-association-search';
import { AssociationRow } from './association-row';

/** A whole screen under `header`. Unlike a ListScreen, it has a state before any query. */
export function AssociationSearch({ header }: { header: ReactNode }): ReactNode {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  const [text, setText] = useState('');
  const { query, associations } = useAssociationSearch(text);
  return (
    <Screen header={header}>
      <FlatList
        data={associations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <AssociationRow
            association={item}
            isLast={index === associations.length - 1}
            onPress={() => openJoinForm(item.id)}
          />
        )}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        onEndReached={() => query && loadNextPage(query)}
        ListHeaderComponent={<SearchField text={text} onChangeText={setText} />}
        ListEmptyComponent={
          // This View does not grow, so the message stays above the keyboard.
          <View>
            <NoResults query={query} />
          </View>
        }
        ListFooterComponent={query && <NextPageButton query={query} />}
      />
    </Screen>
  );
}

type SearchFieldProps = { text: string; onChangeText: (text: string) => void };

function SearchField({ text, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const introduction = <Text color="mutedText">{t('applications.search.introduction')}</Text>;
  return (
    <View className="gap-3 pb-2">
      {/* Large text would push the field and its results under the keyboard. */}
      {!isLargeText && introduction}
      <Input
        label={t('applications.search.label')}
        placeholder={t(
          isLargeText ? 'applications.search.shortLabel' : 'applications.search.label',
        )}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        leading={!isLargeText && <Icon icon={Search} color="mutedText" />}
        trailing={
          text !== '' && (
            <View className="-mr-2">
              <IconButton
                icon={X}
                label={t('applications.search.clear')}
                onPress={() => onChangeText('')}
              />
            </View>
          )
        }
      />
      {isLargeText && text === '' && introduction}
    </View>
  );
}

function NoResults({ query }: { query: PagedQuery | undefined }): ReactNode {
  const { t } = useLocale();
  if (!query) {
    return (
      <EmptyState
        icon={Trees}
        title={t('applications.search.idleTitle')}
        text={t('applications.search.idleText')}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<SkeletonRows count={3} />} isSection>
      {() => (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('applications.search.emptyTitle')}
          text={t('applications.search.emptyText')}
        />
      )}
    </QueryContent>
  );
}
