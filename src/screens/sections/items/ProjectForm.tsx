import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { projectFormSchema } from '../../../domain/forms/itemForms';
import type { Project } from '../../../domain/resume/itemSchemas';
import { LineField } from '../fields/LineField';
import { ParagraphField } from '../fields/ParagraphField';
import { WebAddressField } from '../fields/WebAddressField';
import { ItemFormScreen, type ItemFormProps } from './ItemFormScreen';

export function ProjectForm({ section, item }: ItemFormProps<Project>): ReactNode {
  const form = useSchemaForm(projectFormSchema, {
    name: item.name,
    description: item.description,
    role: item.role ?? '',
    tech: item.tech ?? '',
    link: item.link ?? '',
  });

  return (
    <ItemFormScreen section={section} item={item} form={form}>
      <FormCard>
        <LineField
          form={form}
          name="name"
          nextName="description"
          label="Project name"
          placeholder="e.g. Campus Food Share"
          isRequired
          autoFocus={item.name === ''}
        />
        <ParagraphField
          form={form}
          name="description"
          label="Description"
          placeholder="e.g. Built an app that passes 300 spare meals a week to students."
        />
      </FormCard>
      <FormCard title="More about it" hint="Optional">
        <LineField form={form} name="role" nextName="tech" label="Your role" placeholder="e.g. Team Lead" />
        <LineField
          form={form}
          name="tech"
          nextName="link"
          label="Tools or technology"
          placeholder="e.g. Python, Figma"
          autoCorrect={false}
        />
        <WebAddressField
          form={form}
          name="link"
          label="Link"
          placeholder="e.g. github.com/alex/food-share"
          returnKeyType="done"
        />
      </FormCard>
    </ItemFormScreen>
  );
}
