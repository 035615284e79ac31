payment:
  bundle:
    out:
      title: Ipaki yoherejwe
      body: "Ipaki ya {{.Description}} ({{amount .Amount}}) yoherejwe kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  tax:
    out:
      title: Umusoro wishyuwe
      body: "Wishyuriye {{.Counterparty}} umusoro ({{.Description}}) wa {{amount .Amount}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
