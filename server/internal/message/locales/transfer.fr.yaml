payment:
  transfer:
    in:
      title: Argent reçu
      body: '{{.Counterparty}} vous a envoyé {{amount .Amount}} le {{dateTime .Time}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
    out:
      title: Argent envoyé
      body: '{{amount .Amount}} envoyés à {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
