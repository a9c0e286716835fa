import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParamSlider } from './ParamSlider';

/** Corrects the selected layer's exposure. 100% matches the room. */
export function BrightnessSlider({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ParamSlider
      testID={testID}
      label={t('editor.brightness')}
      param="brightness"
      scale={100}
      minimum={40}
      maximum={200}
      step={2}
      formatValue={value => t('editor.percent', { value })}
    />
  );
}
