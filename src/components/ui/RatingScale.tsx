import { range } from 'd3-array';

import { Chip } from './Chip';
import { Column, Row } from './Flex';

interface RatingScaleProps {
  /** Each option is named "<label> <number>". */
  label: string;
  minimum: 0 | 1;
  value: number | null;
  /** Tapping the selected number clears it. */
  onChange(value: number | null): void;
}

const OPTION_STYLE = { flex: 1, minWidth: 0, paddingHorizontal: 0 };

/** The numbers up to 10 in two rows. */
export function RatingScale({ label, minimum, value, onChange }: RatingScaleProps) {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {[range(minimum, 6), range(6, 11)].map((ratings) => (
        <Row key={ratings[0]} gap={ratings.length > 5 ? 'xs' : 'sm'}>
          {ratings.map((rating) => (
            <Chip
              key={rating}
              label={String(rating)}
              accessibleName={`${label} ${rating}`}
              isSelected={rating === value}
              onPress={() => onChange(rating === value ? null : rating)}
              style={OPTION_STYLE}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
