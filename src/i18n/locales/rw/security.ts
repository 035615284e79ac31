import type { Translation } from '../../types';
import type { security as english } from '../en/security';

export const security: Translation<typeof english> = {
  biometrics: {
    title: 'Igikumwe cyangwa isura',
    description: 'Injira kandi wishyure nta PIN',
    notEnrolled: 'Banza ubishyire muri telefoni yawe',
    unavailable: 'Ntibiboneka kuri iyi telefoni',
    pinTitle: 'Andika PIN ngo ukoreshe igikumwe cyangwa isura',
    prompt: 'Bikoreshe muri Agaseke',
    failed: 'Telefoni ntiyemeje ko ari wowe, ntibyafunguwe. Ongera ugerageze.',
    on: 'Birakora',
    off: 'Ntibikora',
  },
  changePin: {
    title: 'Guhindura PIN',
    action: 'Hindura PIN',
    description: 'Andika PIN usanganywe.',
  },
  devices: {
    title: 'Ibikoresho byizewe',
    description: 'Izi telefoni zinjira muri konti yawe nta mubare ngenzuzi.',
    current: 'Iyi telefoni',
    others: 'Ibindi bikoresho',
    noOthers: 'Nta kindi gikoresho cyizewe.',
    advice: 'Hari igikoresho utazi? Gikureho, hanyuma uhindure PIN.',
    lastSeen: 'Giheruka ku wa {{date}}',
    added: 'Cyongeweho',
    rename: 'Hindura izina',
    nameLabel: 'Izina ry’igikoresho',
    save: 'Bika',
    remove: 'Kuraho igikoresho',
    confirmRemoval: 'Kuraho, gisohoke',
    renamed: 'Izina ry’igikoresho ryahinduwe',
    removed: 'Igikoresho cyakuweho',
    removeOther:
      'Iki gikoresho kirahita gisohoka. Kongera kucyinjiriramo bizasaba umubare ngenzuzi na PIN yawe.',
    removeCurrent:
      'Ni yo telefoni uri gukoresha, urahita usohoka. Kongera kwinjira bizasaba umubare ngenzuzi na PIN yawe.',
  },
  fees: {
    title: 'Ibiguzi n’ayo utarenza',
    remaining: 'Ayo wemerewe asigaye uyu munsi',
    spent: 'Wakoresheje {{spent}} kuri {{limit}}',
    limitRule:
      'Habarwa ubwishyu n’ibiguzi byabwo. Bitangira bushya saa sita z’ijoro, ku isaha ya Kigali.',
    capTemporary:
      'Amafaranga ntarengwa yagabanyijwe mu masaha\u00a024 kuko wahinduye PIN wibagiwe.',
    capUntilVerified:
      'Amafaranga ntarengwa yagabanyijwe kuko wahinduye PIN wibagiwe. Saba ubufasha bemeze umwirondoro wawe.',
    upTo: 'Kugeza kuri {{max}}',
    from: 'Guhera kuri {{min}}',
    sections: {
      send: 'Kohereza amafaranga',
      pay: 'Kwishyura',
      cash: 'Kubitsa no kubikuza',
    },
    types: {
      transfer_user: 'Kuri konti ya Agaseke',
      request_pay: 'Kwishyura ubusabe',
      transfer_mobile_money: 'Kuri mobile money',
      transfer_bank: 'Kuri banki',
      transfer_ewallet: 'Ku yindi kofi',
      airtime: 'Amayinite',
      bundle: 'Amapaki',
      electricity: 'Umuriro',
      tax: 'Umusoro',
      merchant: 'Abacuruzi',
      loan_repayment: 'Kwishyura inguzanyo',
      topup: 'Kubitsa',
      cashout: 'Kubikuza ku mu-agent',
    },
  },
};
