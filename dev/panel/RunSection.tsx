import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';

import { RUN_PROFILES, type SimulatorSettings, useSimulatorSettings } from '../fakes/runFakes';
import { useSpokenTexts } from '../fakes/speechOutput';

interface SettingControlProps<Name extends keyof SimulatorSettings> {
  label: string;
  name: Name;
  values: readonly SimulatorSettings[Name][];
}

function formatValue(value: string | number): string {
  return typeof value === 'number' ? `${value}×` : value.replace(/[A-Z]/g, ' $&').toLowerCase();
}

function SettingControl<Name extends keyof SimulatorSettings>({
  label,
  name,
  values,
}: SettingControlProps<Name>) {
  return (
    <Section title={label} color="run">
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: formatValue(value) }))}
        value={useSimulatorSettings((settings) => settings[name])}
        onChange={(value) => useSimulatorSettings.setState({ [name]: value })}
      />
    </Section>
  );
}

export function RunSection() {
  const texts = useSpokenTexts((state) => state.texts);
  return (
    <>
      <SettingControl label="Runner" name="profile" values={RUN_PROFILES} />
      <SettingControl label="Clock" name="timeScale" values={[0, 1, 10, 60]} />
      <SettingControl
        label="Location"
        name="locationAccess"
        values={['granted', 'denied', 'approximate', 'servicesOff']}
      />
      <SettingControl
        label="Background location"
        name="backgroundAccess"
        values={['granted', 'undetermined', 'denied', 'unavailable']}
      />
      <SettingControl label="Pedometer" name="stepAccess" values={['granted', 'denied', 'unavailable']} />
      <SettingControl label="Source (change between runs)" name="source" values={['simulator', 'device']} />
      <Section title="Spoken" color="run">
        <AppText color={texts.length > 0 ? 'text' : 'textSecondary'}>
          {texts.join('\n') || 'Nothing yet.'}
        </AppText>
      </Section>
    </>
  );
}
