payment:
  bundle:
    out:
      title: Ipaki yoherejwe
      body: "Ipaki ya {{.Description}} ({{amount .Amount}}) yoherejwe kuri {{.Counterparty}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}"
  tax:
    out:
      title: Umusoro wishyuwe
      body: >-
        Wishyuriye {{.Counterparty}} umusoro
        ({{if eq .Description "VAT"}}TVA{{else if eq .Description "Income tax"}}ku nyungu{{else if eq .Description "Trading licence"}}ipatante{{else if eq .Description "Rental income"}}ku bukode{{else}}{{.Description}}{{end}})
        wa {{amount .Amount}} ku wa {{dateTime .Time}}. Ikiguzi {{amount .Fee}}. Asigaye {{amount .Balance}}. Nimero y'igikorwa {{.Reference}}
