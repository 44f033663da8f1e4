import { Platform, Switch } from 'react-native';
import { usePalette } from '../../theme/ThemeScope';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const webProps = Platform.select({
    web: { activeThumbColor: palette.white, style: { height: 26, width: 52 } },
  });
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: palette.action, false: palette.outline }}
          thumbColor={palette.white}
          hitSlop={10}
          {...webProps}
        />
      }
    />
  );
}
