import { PAGE_PATHS } from '../web/paths';
import { LegalPage, LegalSection } from './LegalPage';

export function TermsPage({ supportEmail }: { supportEmail: string }) {
  return (
    <LegalPage
      title="Terms of Use"
      updatedOn="January 8, 2027"
      summary="Patiowright helps you design, price and order an outdoor kitchen. Your designs are yours, paid plans renew until you cancel them in your app store, and a professional must check the work before it’s built. By using the app, you agree to these terms."
      supportEmail={supportEmail}
    >
      <LegalSection title="Your account and team">
        <p>
          You must be 18 or older. You sign in with a code that we email to you, so keep your mailbox secure. Everyone
          on a team can see and change its designs, clients, quotes and orders. An admin decides who is on the team, and
          work stays with the team when a member leaves.
        </p>
      </LegalSection>
      <LegalSection title="Your content">
        <p>
          You keep the rights to the designs, photos and text that you add, and you let us store and process them to run
          the app, as the <a href={PAGE_PATHS.privacyPolicy}>Privacy Policy</a> describes. Add only what you have the
          right to use, including your clients’ details. Don’t use the app to break the law, send unwanted invitations
          or interfere with the service. We may close an account that does.
        </p>
      </LegalSection>
      <LegalSection title="Plans">
        <p>
          Pro and Pro+ are subscriptions for one team, billed by the App Store or Google Play at the price shown before
          you buy. They renew until you cancel them in that store, which also handles refunds. Deleting the app or your
          account doesn’t cancel a subscription. When a plan ends, your designs still open and you can still track your
          orders.
        </p>
      </LegalSection>
      <LegalSection title="Quotes and orders">
        <p>
          A quote holds its prices until the date printed on it. You are responsible for the markup, tax and custom
          lines that you enter. Submitting an order sends it to the manufacturer, who starts production after the
          deposit is paid. An order can be canceled only before production starts: contact us to do so.
        </p>
      </LegalSection>
      <LegalSection title="Check before you build">
        <p>
          Drawings and design checks are planning aids. They don’t replace an appliance’s manual, local codes, permits
          or a licensed installer for gas, power and water. Colors on a screen, augmented reality and anything made by
          AI can differ from the finished kitchen, so check sizes and finishes before you order.
        </p>
      </LegalSection>
      <LegalSection title="Our responsibility">
        <p>
          We provide the app as it is, and it may sometimes be unavailable. As far as the law allows, we aren’t liable
          for indirect losses from using it. These terms don’t limit product warranties or rights that the law gives you
          as a consumer.
        </p>
      </LegalSection>
      <LegalSection title="Leaving">
        <p>
          You can <a href={PAGE_PATHS.accountDeletion}>delete your account</a> at any time. Orders that you have
          submitted stay with the manufacturer.
        </p>
      </LegalSection>
    </LegalPage>
  );
}
