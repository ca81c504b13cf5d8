import type { City } from '@workday-alarm/holiday-api';
import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { loadCities } from '@/store/stored-data';
import { playHaptic } from '@/ui/haptics';
import { SearchField } from '@/ui/search-field';
import { spacing } from '@/ui/tokens';

import { CityList } from './city-list';
import { CityPickerFooter } from './city-picker-footer';
import { useCityChoice } from './use-city-choice';

type CityPickerProps = {
  /** Called when the city is stored and its holidays are downloaded, or the user continues without them. */
  onDone: () => void;
  onSearchStart?: () => void;
};

export function CityPicker({ onDone, onSearchStart }: CityPickerProps): ReactElement {
  const store = useStore();
  const [cities] = useState(() => loadCities(store));
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const choice = useCityChoice(cities, onDone);

  function updateSearchFocus(isFocused: boolean): void {
    setIsSearchFocused(isFocused);
    if (isFocused) onSearchStart?.();
  }

  function selectCity(city: City): void {
    playHaptic('selection');
    Keyboard.dismiss();
    choice.selectCity(city);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search cities and towns"
          value={query}
          onChangeText={setQuery}
          onFocusChange={updateSearchFocus}
        />
      </View>
      <CityList cities={cities} query={query} selectedCityId={choice.city?.id ?? null} onSelect={selectCity} />
      {/* The results get the space above the keyboard; selecting one closes it. */}
      {!isSearchFocused && <CityPickerFooter choice={choice} onDone={onDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
