import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../common';
import { OptionGrid, type OptionGridProps } from './OptionGrid';

interface FormOptionFieldProps<Value> extends Omit<
  OptionGridProps<Value>,
  'value' | 'onChange'
> {
  name: string;
}

export function FormOptionField<Value extends string | number>({
  name,
  ...gridProps
}: FormOptionFieldProps<Value>) {
  const { t } = useTranslation();
  return (
    <FormSelectField<Value>
      name={name}
      label={gridProps.label}
      placeholder={t('loans.choose')}
      requiredMessage={t('loans.choiceRequired')}
      formatValue={gridProps.formatOption}
      renderOptions={(value, onSelect) => (
        <OptionGrid {...gridProps} value={value} onChange={onSelect} />
      )}
    />
  );
}
