import { Switch } from 'react-native';

import { Row, type RowProps } from './Row';
import { useTheme } from './theme';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={8}
          trackColor={{ false: colors.sleep, true: colors.accent }}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
