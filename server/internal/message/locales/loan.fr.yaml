loan:
  approved:
    title: Prêt approuvé
    body: 'Prêt approuvé : {{amount .ReceivedAmount}} sont dans votre portefeuille. Première échéance : {{amount .InstallmentAmount}} le {{date .DueDate}}. Prêt {{.Reference}}'
  rejected:
    title: Prêt refusé
    body: 'Votre demande {{.Reference}} de {{amount .Amount}} a été refusée. Motif : {{.Reason}}'
  reminder:
    title: Échéance proche
    body: '{{amount .Amount}} sont à payer le {{date .DueDate}}. Prêt {{.Reference}}'
  late:
    title: Échéance en retard
    body: '{{amount .Amount}} étaient à payer le {{date .DueDate}}. Merci de les régler maintenant, sans pénalité de retard. Prêt {{.Reference}}'
  closed:
    title: Prêt remboursé
    body: 'Vous avez entièrement remboursé votre prêt de {{amount .Amount}}. Merci. Prêt {{.Reference}}'
  standing_order_paid:
    title: Ordre permanent exécuté
    body: 'Votre ordre permanent a payé {{amount .Amount}}. Reste à payer : {{amount .OutstandingAmount}}. Prêt {{.Reference}}'
  standing_order_missed:
    title: Ordre permanent non exécuté
    body: >-
      Votre ordre permanent n'a pas pu payer {{amount .Amount}} :
      {{if eq .Cause "wallet_frozen"}}votre portefeuille est gelé{{else if eq .Cause "daily_limit_exceeded"}}votre plafond journalier est atteint{{else}}votre solde est insuffisant{{end}}.
      {{if .IsRetrying}}Nous réessaierons chaque heure aujourd'hui.{{else}}Merci de rembourser dans l'application.{{end}} Prêt {{.Reference}}
payment:
  partner_fee:
    in:
      title: Gains de partenaire reçus
      body: 'Vos gains de partenaire pour {{month .Counterparty}}, {{amount .Amount}}, sont dans votre portefeuille. Réf. {{.Reference}}'
    out:
      title: Frais de prêt payés
      body: 'Vous avez payé {{amount .Amount}} de frais pour le prêt parrainé {{.Counterparty}}. Réf. {{.Reference}}'
