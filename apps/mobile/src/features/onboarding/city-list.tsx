import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { City } from '@workday-alarm/holiday-api';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { buildCityIndex, searchCities } from '@/domain/city-search';
import { settingsAtom } from '@/store/stored-data';
import { ListRow } from '@/ui/list-row';
import { SectionHeading } from '@/ui/section-heading';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { buildElsewhereSection, buildSections, type CityListItem } from './city-list-items';

const ESTIMATED_ROW_HEIGHT = 56;
const NO_MATCH_TITLE = 'We don’t list that town';

type CityListProps = {
  cities: readonly City[];
  query: string;
  selectedCityId: string | null;
  onSelect: (city: City) => void;
};

/** With the keyboard open, the first tap selects a city instead of only closing the keyboard. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} keyboardShouldPersistTaps="handled" />;
}

function NoMatchMessage(): ReactElement {
  useAnnouncement(NO_MATCH_TITLE);
  return (
    <View style={styles.noMatch}>
      <Text variant="subheading">{NO_MATCH_TITLE}</Text>
      <Text color="textSecondary">Check the spelling, or choose your state. You can add local days off later.</Text>
    </View>
  );
}

export function CityList({ cities, query, selectedCityId, onSelect }: CityListProps): ReactElement {
  const storedCityId = useAtomValue(settingsAtom).cityId;
  const index = useMemo(() => buildCityIndex(cities), [cities]);
  const matches = useMemo(() => searchCities(index, query), [index, query]);
  const hasMatch = matches.length > 0;
  const pinnedCityId = query === '' ? storedCityId : null;
  const items = useMemo(
    () => (hasMatch ? buildSections(matches, pinnedCityId) : buildElsewhereSection(cities)),
    [cities, hasMatch, matches, pinnedCityId],
  );

  const listRef = useRef<LegendListRef>(null);
  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, storedCityId]);

  function renderItem({ item }: { item: CityListItem }): ReactElement {
    if (item.type === 'heading') return <SectionHeading title={item.title} />;
    return (
      <ListRow
        title={item.city.name}
        isTitleBold
        subtitle={item.note ?? undefined}
        position={item.position}
        isSelected={item.city.id === selectedCityId}
        onPress={() => onSelect(item.city)}
      />
    );
  }

  return (
    <LegendList
      ref={listRef}
      data={items}
      extraData={selectedCityId}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={hasMatch ? null : <NoMatchMessage />}
      renderScrollComponent={renderScrollView}
      onScrollBeginDrag={Keyboard.dismiss}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  noMatch: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
});
