import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { ListRow, Sheet, SingleFieldForm, type IconName } from '../ui';

interface EditableNameRowProps {
  label: string;
  icon: IconName;
  name: string;
  schema: z.ZodString;
  onSave: (name: string) => Promise<unknown>;
}

/** A row that opens a sheet for changing `name`. */
export function EditableNameRow({
  label,
  icon,
  name,
  schema,
  onSave,
}: EditableNameRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(newName: string): Promise<void> {
    await onSave(newName);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow label={label} icon={icon} onPress={() => setIsEditing(true)} />
      <Sheet title={label} isOpen={isEditing} onClose={() => setIsEditing(false)}>
        <SingleFieldForm
          label="Name"
          defaultValue={name}
          schema={schema}
          autoFocus
          autoCapitalize="words"
          submitLabel="Save"
          onSubmit={saveName}
        />
      </Sheet>
    </>
  );
}
