import { Switch } from 'react-native';
import { usePalette } from '@/theme';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Panel>
      <ListRow
        title={title}
        detail={detail}
        trailing={
          <Switch
            aria-label={title}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: palette.controlBorder, true: palette.accent }}
          />
        }
      />
    </Panel>
  );
}
