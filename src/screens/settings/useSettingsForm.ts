import { useState } from 'react';
import { selectChangedFields } from '../../domain/changedFields';
import type { SettingsData } from '../../domain/records';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettings } from '../../hooks/useSettings';

interface SettingsForm {
  /** The settings when the form opened. */
  initialSettings: SettingsData;
  /** Writes only the fields that differ from `initialSettings`, which keeps another device's edits. */
  saveChanges: (formFields: Partial<SettingsData>) => Promise<void>;
}

export function useSettingsForm(): SettingsForm {
  const [initialSettings] = useState(useSettings());
  const { saveSettings } = useSaveSettings();
  return {
    initialSettings,
    saveChanges: formFields =>
      saveSettings(selectChangedFields(initialSettings, formFields)),
  };
}
