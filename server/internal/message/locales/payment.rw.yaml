payment:
  token: "Agaseke: {{if gt .TokenCount 1}}injiza izi tokeni uko zikurikirana{{else}}tokeni yawe{{end}}:\n{{.Tokens}}\n{{decimal .Units}} kWh kuri mubazi {{.Meter}}, {{amount .Amount}}. Nimero y'igikorwa {{.Reference}}"
  topup:
    in:
      title: Amafaranga yabikijwe
      body: "Wabikije {{amount .Amount}} avuye kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  airtime:
    out:
      title: Amayinite yoherejwe
      body: "Amayinite ya {{amount .Amount}} yoherejwe kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  electricity:
    out:
      title: Umuriro wishyuwe
      body: "Waguriye {{.Counterparty}} umuriro wa {{amount .Amount}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  failed:
    in:
      title: Amafaranga ntiyabikijwe
      body: "Gukura {{amount .Amount}} kuri {{.Counterparty}} byanze. Nta mafaranga yakuweho. Nimero y'igikorwa {{.Reference}}"
    out:
      title: Kwishyura byanze
      body: "Kwishyura {{.Counterparty}} byanze. {{amount .Total}} yasubijwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
