import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { KeyboardAvoidingContainer } from '@/ui/keyboard-avoiding-container';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';

import { CityPicker } from './city-picker';
import { OnboardingHero, useHasRoomForHero } from './onboarding-hero';

const TITLE = 'Where do you work?';

export function WelcomeScreen(): ReactElement {
  // The hero stays hidden after the keyboard closes, so that the list does not move under a finger.
  const [hasSearched, setHasSearched] = useState(false);
  const showsHero = useHasRoomForHero() && !hasSearched;
  return (
    <KeyboardAvoidingContainer>
      <Screen edges={showsHero ? ['bottom'] : ['top', 'bottom']}>
        {showsHero ? (
          <OnboardingHero title={TITLE} message="Your alarm stays quiet on that city’s public holidays." />
        ) : (
          <TabHeader title={TITLE} />
        )}
        <CityPicker onDone={() => router.navigate('/permissions')} onSearchStart={() => setHasSearched(true)} />
      </Screen>
    </KeyboardAvoidingContainer>
  );
}
