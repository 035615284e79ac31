statement:
  columns:
    date: Itariki
    reference: Nimero y’igikorwa
    type: Ubwoko
    status: Uko bihagaze
    name: Izina
    account: Konti
    note: Ubutumwa
    token: Tokeni
    amount: Amafaranga (RWF)
    fee: Ikiguzi (RWF)
    moneyIn: Ayinjiye (RWF)
    moneyOut: Ayasohotse (RWF)
    balance: Asigaye (RWF)
  statuses:
    pending: Bitegereje (by’agateganyo)
    success: Byagenze neza
    failed: Byanze
    reversed: Yasubijwe
  types:
    topup: Kubitsa
    loan_disbursement: Inguzanyo yakiriwe
    loan_repayment: Kwishyura inguzanyo
    partner_fee: Ikiguzi cy’umuterankunga
    transfer: Ihererekanya
    request_pay: Ubusabe
    airtime: Amayinite
    bundle: Ipaki
    tax: Umusoro
    electricity: Umuriro
    merchant: Kwishyura umucuruzi
    reversal: Isubizwa
    cashout: Kubikuza
    closing_transfer: Kohereza asigaye
