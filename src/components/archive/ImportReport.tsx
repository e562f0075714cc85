import type { ReactElement } from 'react';
import type { ImportOmission, ImportResult } from '../../types/archive';
import { LIMITS } from '../../utils/limits';
import { openPaywall } from '../../utils/paywall';
import { openCookbook } from '../cookbook/openCookbook';
import { Button } from '../ui';
import { ArchiveCard } from './ArchiveCard';
import { ArchiveLayout } from './ArchiveLayout';
import { formatContents } from './archiveMessages';
import { NameList } from './NameList';

interface ImportReportProps {
  result: ImportResult;
  onClose: () => void;
}

const GROUPS_BY_REASON: Record<ImportOmission['reason'], { title: string; explanation: string }> = {
  quota: {
    title: 'No room',
    explanation: `The free plan holds ${LIMITS.freeRecipeCount} recipes. Make room or get Pro, then import the file again to add these.`,
  },
  unreadable: {
    title: 'Couldn’t be read',
    explanation: 'Skipped, because they are damaged or not valid JSON.',
  },
  tooLong: {
    title: 'Too long for a card',
    explanation: `Skipped. A card holds ${LIMITS.ingredientCount} ingredients, ${LIMITS.stepCount} steps and ${LIMITS.transcriptLength.toLocaleString('en')} characters of notes.`,
  },
  empty: { title: 'Empty', explanation: 'Skipped, because they have no ingredients or steps.' },
  notRecipe: { title: 'Not recipes', explanation: 'Skipped, because these files hold no recipe.' },
  duplicate: {
    title: 'Already here',
    explanation: 'Skipped, because you or your household already have them.',
  },
  remotePhoto: {
    title: 'Photo is on the web',
    explanation:
      'Added without their photo: the file only links to it, and Tellspoon contacts no other sites.',
  },
  unreadablePhoto: {
    title: 'Photo couldn’t be used',
    explanation: 'Added without their photo: it is missing from the file, damaged or too large.',
  },
};

export function ImportReport({ result, onClose }: ImportReportProps): ReactElement {
  const { recipeCount, omissions } = result;
  const hasNewRecipes = recipeCount > 0;
  const title = hasNewRecipes ? 'Import finished' : 'Nothing was added';

  return (
    <ArchiveLayout
      announcement={title}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <ArchiveCard
        icon={hasNewRecipes ? 'checkmark-circle-outline' : 'information-circle-outline'}
        title={title}
        message={
          hasNewRecipes
            ? `Added ${formatContents(result)} to My cookbook.`
            : 'Everything in this file was skipped.'
        }
      >
        <Button label="Open my cookbook" onPress={() => openCookbook(null)} />
        {omissions.some(({ reason }) => reason === 'quota') && (
          <Button label="See Pro" variant="secondary" onPress={() => openPaywall('recipeLimit')} />
        )}
      </ArchiveCard>
      {Object.entries(GROUPS_BY_REASON).map(([groupReason, group]) => (
        <NameList
          key={groupReason}
          {...group}
          names={omissions.filter(({ reason }) => reason === groupReason).map(({ name }) => name)}
        />
      ))}
    </ArchiveLayout>
  );
}
