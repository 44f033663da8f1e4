import { Icon } from '../icons/Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const indicator = isSelected ? (
    <Icon name="radio-button-checked" color="accent" />
  ) : (
    <Icon name="radio-button-unchecked" color="quiet" />
  );
  return <Row {...rowProps} role="radio" isChecked={isSelected} trailing={indicator} />;
}
