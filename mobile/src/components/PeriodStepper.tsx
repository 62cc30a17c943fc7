import { MAX_COMPACT_FONT_SCALE } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { layoutStyles, Row } from './Layout';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: PeriodStepperProps) {
  return (
    <Row gap="none">
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText
        aria-live="polite"
        variant="strong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[layoutStyles.fill, layoutStyles.centeredText]}
      >
        {title}
      </AppText>
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
