import { Banner } from '@Components/Banner';
import { ListSeparator } from '@Components/ListGroup';
import { ModalHeader } from '@Components/ModalHeader';
import { ScreenContainer } from '@Components/ScreenContainer';
import { SectionLabel } from '@Components/SectionLabel';
import { SPACING } from '@Constants/theme';
import { MAX_SAVED_CITY_COUNT } from '@Domain/savedCity';
import { useUserDataStore } from '@Hooks/useStores';
import type { StackScreenProps } from '@Routes/routeParams';
import type { CitySearchResult } from '@Services/CityRepository';
import ListX from 'lucide-react-native/icons/list-x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type ListRenderItemInfo, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CityResultRow } from './Components/CityResultRow';
import { SearchField } from './Components/SearchField';
import { SearchPlaceholder } from './Components/SearchPlaceholder';
import { useCitySearch } from './hooks/useCitySearch';
import { useCitySelection } from './hooks/useCitySelection';
import { useResultAnnouncement } from './hooks/useResultAnnouncement';
import { useStyles } from './styles';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 13;

export function CitySearchScreen(screenProps: StackScreenProps<'CitySearch'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<CitySearchResult>>(null);
  const [query, setQuery] = useState('');
  const { status, results, resultQuery, retrySearch } = useCitySearch(query.trim());
  const selectCity = useCitySelection(screenProps);
  const savedCities = useUserDataStore((state) => state.savedCities);

  const isAddingCity = screenProps.route.params.purpose === 'addCity';
  const isLimitReached = isAddingCity && savedCities.length >= MAX_SAVED_CITY_COUNT;
  const hasSuggestions = resultQuery === '' && results.length > 0;

  useResultAnnouncement(status === 'ready' ? resultQuery : '', results.length);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultQuery]);

  function renderResult({ item, index }: ListRenderItemInfo<CitySearchResult>): ReactElement {
    const isLast = index === results.length - 1;
    return (
      <View style={[styles.cell, index === 0 && styles.firstCell, isLast && styles.lastCell]}>
        <CityResultRow
          {...item}
          query={resultQuery}
          isAdded={isAddingCity && savedCities.some(({ cityId }) => cityId === item.city.id)}
          onSelect={selectCity}
        />
        {!isLast && <ListSeparator />}
      </View>
    );
  }

  const listHeader = (
    <>
      {isLimitReached && (
        <View style={styles.headerItem}>
          <Banner
            icon={ListX}
            title={t('search.limitReached.title', { limit: MAX_SAVED_CITY_COUNT })}
            message={t('search.limitReached.message')}
          />
        </View>
      )}
      {hasSuggestions && (
        <View style={styles.headerItem}>
          <SectionLabel>{t('search.suggestions')}</SectionLabel>
        </View>
      )}
    </>
  );

  return (
    <ScreenContainer>
      <ModalHeader title={t(isAddingCity ? 'common.addCity' : 'search.chooseZoneTitle')} />
      <SearchField query={query} onChangeQuery={setQuery} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <FlatList
          ref={listRef}
          data={results}
          keyExtractor={({ city }) => String(city.id)}
          renderItem={renderResult}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<SearchPlaceholder status={status} onRetry={retrySearch} />}
          contentContainerStyle={[
            styles.listContent,
            { paddingBottom: insets.bottom + SPACING.gutter },
          ]}
        />
      </KeyboardAvoidingView>
    </ScreenContainer>
  );
}
