import { PAGE_PATHS } from '../web/paths';
import { LegalPage, LegalSection, TopicList } from './LegalPage';

const STORED_DATA = {
  Account: 'Your email address, name, teams and role, and the addresses that your team invites.',
  Work: 'Designs and their versions, quotes, your company profile, and the names, contact details and notes that you enter for clients.',
  Orders: 'The ordered design and quote, the delivery name, address and phone number, and the status of the deposit.',
  Photos:
    'Yard photos that you send for a render, and the results. We remove a photo’s location data before we store it.',
  Plan: 'The store’s record of your team’s subscription.',
  Device:
    'A notification token, so that order updates reach your phone. To limit abuse, we briefly count requests by a scrambled form of your IP address.',
};

const RECIPIENTS = {
  'Your team': 'Members see each other’s names and email addresses, and all of the team’s work.',
  'The manufacturer': 'Its staff see the orders that you submit, and any AI result that you report.',
  Stripe:
    'It receives your email address and takes the deposit on its own page. We never see your card or bank details.',
  'Apple and Google':
    'They bill subscriptions and deliver notifications. Google’s Firebase also receives crash reports, with your phone’s model and an installation ID but not your name or email address.',
  'Our AI provider':
    'Only after you agree in the app, which names the provider. It receives the text, recording or photo that you send, together with the design. We don’t add client names or addresses.',
  'Hosting and email providers': 'They store data and deliver email on our behalf.',
};

export function PrivacyPolicyPage({ supportEmail }: { supportEmail: string }) {
  return (
    <LegalPage
      title="Privacy Policy"
      updatedOn="January 8, 2027"
      summary="We use your data to run Patiowright and to build the kitchens that you order. We don’t sell it, show ads or track you across other apps."
      supportEmail={supportEmail}
    >
      <LegalSection title="What we store">
        <TopicList textByTopic={STORED_DATA} />
      </LegalSection>
      <LegalSection title="What stays on your phone">
        <p>
          Drafts, saves that are waiting for a connection, and a copy of recent work stay on your phone so that the app
          works offline. They remain after you sign out, hidden from anyone else who signs in. The camera picture in
          augmented reality isn’t recorded or sent. When you dictate, your phone’s speech service may send the audio to
          Apple or Google.
        </p>
      </LegalSection>
      <LegalSection title="Who receives it">
        <TopicList textByTopic={RECIPIENTS} />
        <p>Our web forms use a cookie to protect against forgery. We use no advertising or analytics cookies.</p>
      </LegalSection>
      <LegalSection title="How long we keep it">
        <p>
          We keep your work until you or a teammate deletes it. Deleting your account removes your name and email
          address at once, along with any team in which you are the only member. That team’s pictures and PDFs are
          removed within two days. A team with other members keeps its work. The manufacturer keeps submitted orders,
          including their contact and delivery details, as business records.
        </p>
      </LegalSection>
      <LegalSection title="Your choices">
        <p>
          In the app’s Account tab you can change your name, withdraw your consent to AI features and delete your
          account. You can also <a href={PAGE_PATHS.accountDeletion}>delete your account on the web</a>. Your phone’s
          settings control the camera, microphone, photos and notifications. To get a copy of your data, write to us.
        </p>
      </LegalSection>
    </LegalPage>
  );
}
