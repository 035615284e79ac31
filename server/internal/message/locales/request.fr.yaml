request:
  pending:
    title: Demande de paiement
    body: '{{.Name}} vous demande {{amount .Amount}} : {{.Reason}}'
  declined:
    title: Demande refusée
    body: '{{.Name}} a refusé votre demande de {{amount .Amount}}.'
  cancelled:
    title: Demande annulée
    body: "{{.Name}} a annulé sa demande de {{amount .Amount}}. Vous n'avez rien à payer."
  expired:
    title: Demande expirée
    body: "{{.Name}} n'a pas répondu à temps à votre demande de {{amount .Amount}}."
payment:
  request_pay:
    in:
      title: Demande payée
      body: '{{.Counterparty}} a payé votre demande de {{amount .Amount}} le {{dateTime .Time}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
