payment:
  bundle:
    out:
      title: Forfait envoyé
      body: 'Forfait {{.Description}} envoyé au {{.Counterparty}} pour {{amount .Amount}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  tax:
    out:
      title: Impôt payé
      body: "{{amount .Amount}} d'impôt ({{.Description}}) payés pour {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}"
