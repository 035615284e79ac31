guest:
  delivered:
    airtime: 'Agaseke : {{amount .Amount}} de crédit envoyés au {{.Account}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Réf. {{.Reference}}'
    electricity: "Agaseke : {{amount .Amount}} d'électricité achetés pour le compteur {{.Account}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Réf. {{.Reference}}"
  not_collected: "Agaseke : votre achat de {{amount .Total}} pour le {{.Account}} n'a pas abouti. Rien n'a été débité. Réf. {{.Reference}}"
  refund_owed: 'Agaseke : votre achat pour le {{.Account}} a échoué. Nous vous devons {{amount .Total}}. Un SMS confirmera le remboursement. Réf. {{.Reference}}'
  refunded: 'Agaseke : votre achat pour le {{.Account}} a échoué. Nous avons remboursé {{amount .Total}} sur votre compte mobile money. Réf. {{.Reference}}'
