import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import type { Template } from '../../document/templates/template';

interface TemplateRadioProps extends PropsWithChildren {
  template: Template;
  isSelected: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
}

/** Makes a picture of `template` a radio button. */
export function TemplateRadio({ template, isSelected, onSelect, ...viewProps }: TemplateRadioProps): ReactNode {
  return (
    <OpacityPressable
      {...viewProps}
      role="radio"
      aria-label={template.name}
      aria-checked={isSelected}
      accessibilityHint={template.hasPhoto ? template.audience : `${template.audience}. No photo`}
      onPress={onSelect}
    />
  );
}
