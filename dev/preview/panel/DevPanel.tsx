import logoUrl from '../../../assets/logo.svg';
import { AccountsSection } from './sections/AccountsSection';
import { BiometricsSection } from './sections/BiometricsSection';
import { BusinessesSection } from './sections/BusinessesSection';
import { CameraSection } from './sections/CameraSection';
import { ClockSection } from './sections/ClockSection';
import { LoansSection } from './sections/LoansSection';
import { GuestSection } from './sections/GuestSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PhoneSection } from './sections/PhoneSection';
import { ProviderSection } from './sections/ProviderSection';
import { RequestsSection } from './sections/RequestsSection';
import { ReversalSection } from './sections/ReversalSection';
import { SmsSection } from './sections/SmsSection';
import { SupportSection } from './sections/SupportSection';

export function DevPanel() {
  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <img src={logoUrl} alt="" />
        <div>
          <h1>Agaseke dev panel</h1>
          <p>SMS and providers are fakes. No real money moves.</p>
        </div>
      </header>
      <div className="sections">
        <SmsSection />
        <PhoneSection />
        <BiometricsSection />
        <ClockSection />
        <AccountsSection />
        <CameraSection />
        <BusinessesSection />
        <ProviderSection />
        <RequestsSection />
        <GuestSection />
        <ReversalSection />
        <LoansSection />
        <NotificationsSection />
        <SupportSection />
      </div>
    </aside>
  );
}
