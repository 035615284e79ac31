payment:
  cashout:
    out:
      title: Amafaranga yabikujwe
      body: "Wabikuje {{amount .Amount}} kwa {{.Counterparty}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  cashout_cancelled:
    out:
      title: Kubikuza byahagaritswe
      body: "Wahagaritse kubikuza kwa {{.Counterparty}}. {{amount .Total}} yasubijwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  cashout_expired:
    out:
      title: Igihe cya kode yo kubikuza cyarangiye
      body: "Igihe cya kode yawe yo kubikuza kwa {{.Counterparty}} cyarangiye. {{amount .Total}} yasubijwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  cashout_blocked:
    out:
      title: Kubikuza byahagaritswe
      body: "{{.Counterparty}} yanditse kode yo kubikuza itari yo inshuro 5. {{amount .Total}} yasubijwe mu ikofi yawe. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
