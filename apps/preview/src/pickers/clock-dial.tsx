import type { CSSProperties, ReactElement } from 'react';

type ClockDialProps = {
  unit: 'hour' | 'minute';
  /** Clockwise from the top, 12 to a ring. A 13th value starts the inner ring. */
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
};

const VALUES_PER_RING = 12;

function getPosition(index: number, isInnerRing: boolean): CSSProperties {
  return {
    '--angle': `${(index * 360) / VALUES_PER_RING}deg`,
    '--radius': isInnerRing ? '62px' : '100px',
  } as CSSProperties;
}

export function ClockDial({ unit, values, selectedValue, onSelect }: ClockDialProps): ReactElement {
  const handIndex = unit === 'minute' ? selectedValue / 5 : values.indexOf(selectedValue);
  return (
    <div className="clock-dial" role="group" aria-label="Clock dial">
      <div className="clock-hand" style={getPosition(handIndex, handIndex >= VALUES_PER_RING)} />
      {values.map((value, index) => (
        <button
          key={value}
          type="button"
          aria-label={unit === 'hour' ? `${value} o’clock` : `${value} past`}
          aria-pressed={value === selectedValue}
          style={getPosition(index, index >= VALUES_PER_RING)}
          onClick={() => onSelect(value)}
        >
          {unit === 'minute' ? String(value).padStart(2, '0') : value}
        </button>
      ))}
    </div>
  );
}
