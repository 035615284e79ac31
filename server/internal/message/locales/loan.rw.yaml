loan:
  approved:
    title: Inguzanyo yemewe
    body: 'Inguzanyo yawe yemewe, {{amount .ReceivedAmount}} ari mu ikofi yawe. Icyiciro cya mbere: {{amount .InstallmentAmount}} ku wa {{date .DueDate}}. Inguzanyo {{.Reference}}'
  rejected:
    title: Inguzanyo ntiyemewe
    body: 'Ubusabe bwawe {{.Reference}} bwa {{amount .Amount}} ntibwemewe. Impamvu: {{.Reason}}'
  reminder:
    title: Igihe cyo kwishyura kiregereje
    body: 'Ugomba kwishyura {{amount .Amount}} ku wa {{date .DueDate}}. Inguzanyo {{.Reference}}'
  late:
    title: Ufite ibirarane
    body: "Wagombaga kwishyura {{amount .Amount}} ku wa {{date .DueDate}}. Ishyura ubu; nta gihano cy'ubukererwe. Inguzanyo {{.Reference}}"
  closed:
    title: Inguzanyo yishyuwe
    body: 'Warangije kwishyura inguzanyo yawe ya {{amount .Amount}}. Murakoze. Inguzanyo {{.Reference}}'
  standing_order_paid:
    title: Kwishyura byikora byakozwe
    body: 'Kwishyura byikora byishyuye {{amount .Amount}}. Ideni risigaye: {{amount .OutstandingAmount}}. Inguzanyo {{.Reference}}'
  standing_order_missed:
    title: Kwishyura byikora byanze
    body: >-
      Kwishyura byikora {{amount .Amount}} byanze:
      {{if eq .Cause "wallet_frozen"}}ikofi yawe yahagaritswe{{else if eq .Cause "daily_limit_exceeded"}}arenze amafaranga ntarengwa ku munsi{{else}}amafaranga ntahagije{{end}}.
      {{if .IsRetrying}}Turongera kugerageza buri saha uyu munsi.{{else}}Ishyurira muri porogaramu.{{end}} Inguzanyo {{.Reference}}
payment:
  partner_fee:
    in:
      title: Inyungu z'umuterankunga zakiriwe
      body: "Inyungu zawe z'ukwezi kwa {{month .Counterparty}}, {{amount .Amount}}, ziri mu ikofi yawe. Nimero y'igikorwa {{.Reference}}"
    out:
      title: Ikiguzi cy'inguzanyo cyishyuwe
      body: "Wishyuye ikiguzi cya {{amount .Amount}} ku nguzanyo {{.Counterparty}} wateye inkunga. Nimero y'igikorwa {{.Reference}}"
