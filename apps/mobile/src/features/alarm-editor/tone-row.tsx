import AudioLines from 'lucide-react-native/icons/audio-lines';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { TONES } from '@/domain/tones';
import { BottomSheetModal } from '@/ui/bottom-sheet-modal';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { playHaptic } from '@/ui/haptics';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

import type { FieldProps } from './field-props';
import { useTonePreview } from './use-tone-preview';

export function ToneRow({ draft, onChange }: FieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { preview, startPreview, stopPreview } = useTonePreview();
  const playingToneId = preview?.status === 'playing' ? preview.toneId : null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    stopPreview();
    setIsSheetOpen(false);
  }

  function selectTone(toneId: number): void {
    playHaptic('selection');
    onChange({ ...draft, toneId });
    if (toneId === playingToneId) stopPreview();
    else void startPreview(toneId);
  }

  return (
    <>
      <ListRow
        icon={Music}
        title="Tone"
        value={TONES.find(({ id }) => id === draft.toneId)?.name}
        hasChevron
        onPress={openSheet}
      />
      <BottomSheetModal
        isVisible={isSheetOpen}
        title="Tone"
        subtitle="From gentle to insistent"
        onClose={closeSheet}
        footer={
          <>
            {preview?.status === 'failed' && <FieldError message="Couldn’t play that tone. Tap it to try again." />}
            <Button label="Done" onPress={closeSheet} />
          </>
        }
      >
        <View role="radiogroup" aria-label="Tone">
          <RowGroup>
            {TONES.map(({ id, name, description }) => (
              <ListRow
                key={id}
                icon={id === playingToneId ? AudioLines : Play}
                iconColor={id === draft.toneId ? 'accentText' : 'textSecondary'}
                title={name}
                isTitleBold={id === draft.toneId}
                subtitle={id === playingToneId ? 'Playing · tap to stop' : description}
                isSelected={id === draft.toneId}
                onPress={() => selectTone(id)}
              />
            ))}
          </RowGroup>
        </View>
      </BottomSheetModal>
    </>
  );
}
