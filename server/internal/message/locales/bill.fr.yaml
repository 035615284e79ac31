payment:
  bundle:
    out:
      title: Forfait envoyé
      body: 'Forfait {{.Description}} envoyé au {{.Counterparty}} pour {{amount .Amount}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  tax:
    out:
      title: Impôt payé
      body: >-
        {{amount .Amount}} d'impôt
        ({{if eq .Description "VAT"}}TVA{{else if eq .Description "Income tax"}}revenu{{else if eq .Description "Trading licence"}}patente{{else if eq .Description "Rental income"}}loyers{{else}}{{.Description}}{{end}})
        payés pour {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}
