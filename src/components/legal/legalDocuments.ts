import { TRIAL_DAY_COUNT } from '../../utils/entitlements';
import { LIMITS } from '../../utils/limits';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  summary:
    'Your recipes are private until you share them. Tellspoon has no ads, no analytics and no trackers.',
  sections: [
    {
      heading: 'Your voice',
      body: 'Your phone turns speech into text by itself. The sound is never saved and never sent anywhere. If your phone can’t do this for a language, Tellspoon doesn’t listen.',
    },
    {
      heading: 'What we store',
      body: 'Your e-mail address, name and handle. Your recipes with their transcripts and photos, your plans and your shopping list. Who your friends and household are, how many recipes you have dictated, and the status of your subscription. We use all of it only to run Tellspoon for you. Location is removed from photos, and we never see your payment details.',
    },
    {
      heading: 'On your phone',
      body: 'Your cookbook, plans and shopping list are also kept on your phone, so that they work offline. Drafts and timers are never sent to us. An iPhone’s own backups can include all of these. Signing out removes them from the phone.',
    },
    {
      heading: 'Signing in',
      body: 'We e-mail you sign-in codes and nothing else. If you sign in with Apple, we keep the identifier that Apple gives us and a token to disconnect it later. Our server sees your IP address and uses it to limit repeated attempts.',
    },
    {
      heading: 'Who sees what',
      body: 'Someone who knows your exact handle can see your name and send you a request. Friends see your cookbook only while “Share my cookbook” is on, and never your transcripts. Copies that they save are theirs. Everyone in your household can read and change its recipes, plan and shopping list, and read the transcripts of those recipes.',
    },
    {
      heading: 'Taking it with you, or deleting it',
      body: 'You can export your cookbook from Account at any time. A deleted recipe is erased from our server after 30 days. Deleting your account erases your details, recipes and photos at once.',
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary: 'By using Tellspoon you agree to these terms. We have kept them short.',
  sections: [
    {
      heading: 'Your recipes are yours',
      body: 'You let us store them, sync them to your phones and show them to the people you share them with. Add only text and photos that you have the right to use, and nothing unlawful or meant to harm someone.',
    },
    {
      heading: 'The free plan',
      body: `It holds ${LIMITS.freeRecipeCount} recipes and includes ${LIMITS.freeDictationCount} dictations in all. Deleting a recipe makes room for another, but doesn’t give a dictation back. Adding friends and joining a household are free.`,
    },
    {
      heading: 'Tellspoon Pro',
      body: `Pro removes both limits, adds the weekly planner and lets you create a household. Each store account can try it free for ${TRIAL_DAY_COUNT} days, once. You see the price before any charge. A subscription is charged to your store account and renews automatically unless you cancel it there at least 24 hours before the period ends. The store handles refunds.`,
    },
    {
      heading: 'When Pro ends',
      body: 'Nothing is deleted. You can still read and edit every recipe, but can’t add more while you are at a free limit. The planner becomes read-only, unless you are in someone else’s household. A household that you own keeps working, but takes no new members.',
    },
    {
      heading: 'Check before you cook',
      body: 'Speech recognition makes mistakes, and a phone can delay or silence a timer. Check quantities, times, temperatures and allergens yourself, and don’t leave cooking unattended.',
    },
    {
      heading: 'Leaving',
      body: 'You can delete your account from Account at any time. That doesn’t cancel a subscription: cancel it in your store account.',
    },
  ],
};
