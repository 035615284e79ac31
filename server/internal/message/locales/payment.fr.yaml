payment:
  token: "Agaseke : {{if gt .TokenCount 1}}saisissez ces codes dans l'ordre{{else}}votre code de recharge{{end}} :\n{{.Tokens}}\n{{decimal .Units}} kWh pour le compteur {{.Meter}}, {{amount .Amount}}. Réf. {{.Reference}}"
  topup:
    in:
      title: Dépôt effectué
      body: '{{amount .Amount}} déposés depuis le {{.Counterparty}} le {{dateTime .Time}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  airtime:
    out:
      title: Crédit envoyé
      body: '{{amount .Amount}} de crédit envoyés au {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  electricity:
    out:
      title: Électricité payée
      body: "{{amount .Amount}} d'électricité achetés pour {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}"
  failed:
    in:
      title: Dépôt non effectué
      body: "Le prélèvement de {{amount .Amount}} sur le {{.Counterparty}} a échoué. Rien n'a été débité. Réf. {{.Reference}}"
    out:
      title: Paiement échoué
      body: 'Votre paiement à {{.Counterparty}} a échoué. {{amount .Total}} sont revenus dans votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
