import { useState } from 'react';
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

const sectionsByTab = {
  'Test logins': [AccountsSection],
  Phone: [PhoneSection, NotificationsSection, CameraSection, BiometricsSection],
  Providers: [ProviderSection, GuestSection],
  'People and shops': [RequestsSection, BusinessesSection],
  Operations: [LoansSection, ReversalSection, SupportSection],
};

type TabName = keyof typeof sectionsByTab;

export function DevPanel() {
  const [selectedTab, setSelectedTab] = useState<TabName>('Test logins');

  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <img src={logoUrl} alt="" />
        <div>
          <h1>Agaseke dev panel</h1>
          <p>SMS and providers are fakes. No real money moves.</p>
        </div>
      </header>
      <div role="tablist" className="buttons">
        {(Object.keys(sectionsByTab) as TabName[]).map((tabName) => (
          <button
            key={tabName}
            role="tab"
            aria-selected={tabName === selectedTab}
            onClick={() => setSelectedTab(tabName)}
          >
            {tabName}
          </button>
        ))}
      </div>
      <div key={selectedTab} role="tabpanel" aria-label={selectedTab}>
        {sectionsByTab[selectedTab].map((TabSection, index) => (
          <TabSection key={index} />
        ))}
      </div>
      <div className="pinned">
        <ClockSection />
        <SmsSection />
      </div>
    </aside>
  );
}
