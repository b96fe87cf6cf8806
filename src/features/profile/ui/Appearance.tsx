import type {ReactNode} from 'react';
import {useAppearance} from '@/shared/theme/appearance';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {Section} from '@/shared/ui/Section';
import {Segments} from '@/shared/ui/Segments';

export function Appearance(): ReactNode {
  const appearance = useAppearance();
  return (
    <Section title="On this phone">
      <Card>
        <Field label="Theme">
          <Segments
            label="Theme"
            value={appearance.theme}
            onChange={theme => useAppearance.setState({theme})}
            options={[
              {value: 'system', label: 'System'},
              {value: 'light', label: 'Light'},
              {value: 'dark', label: 'Dark'},
            ]}
          />
        </Field>
        <Field label="Text size">
          <Segments
            label="Text size"
            value={appearance.textSize}
            onChange={textSize => useAppearance.setState({textSize})}
            options={[
              {value: 'standard', label: 'Normal'},
              {value: 'large', label: 'Large'},
              {value: 'largest', label: 'Largest'},
            ]}
          />
        </Field>
      </Card>
    </Section>
  );
}
