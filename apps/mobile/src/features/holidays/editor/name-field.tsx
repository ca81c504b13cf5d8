import type { ReactElement } from 'react';

import { DEFAULT_DAY_OFF_NAME, MAX_DAY_OFF_NAME_LENGTH } from '@/domain/day-off';
import { countCharacters, normalizeText } from '@/domain/validation';
import { ChoiceChips } from '@/ui/choice-chips';
import { RowGroup } from '@/ui/row-group';
import { RowPanel } from '@/ui/row-panel';
import { TextField } from '@/ui/text-field';

const NAME_OPTIONS = [DEFAULT_DAY_OFF_NAME, 'Annual leave', 'RDO', 'Sick day', 'Carer’s leave', 'Day in lieu'].map(
  (name) => ({ value: name, label: name }),
);

type NameFieldProps = { name: string; error: string | undefined; onChange: (name: string) => void };

export function NameField({ name, error, onChange }: NameFieldProps): ReactElement {
  const normalizedName = normalizeText(name);
  return (
    <RowGroup>
      <RowPanel>
        <TextField
          label="Name"
          value={name}
          error={error}
          counter={{ count: countCharacters(normalizedName), limit: MAX_DAY_OFF_NAME_LENGTH }}
          selectTextOnFocus={name === DEFAULT_DAY_OFF_NAME}
          onChangeText={onChange}
        />
        <ChoiceChips label="Suggestions" options={NAME_OPTIONS} value={normalizedName} onChange={onChange} />
      </RowPanel>
    </RowGroup>
  );
}
