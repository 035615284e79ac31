import type { Translation } from '../../types';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  codes: {
    api_unreachable:
      'Impossible de joindre Agaseke. Vérifiez votre connexion et réessayez.',
    unknown_error: 'Une erreur est survenue. Veuillez réessayer.',
    invalid_request:
      'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
    body_too_large:
      'Le texte est trop long pour être envoyé. Raccourcissez-le et réessayez.',
    not_found: 'Cet élément est introuvable. Revenez en arrière et actualisez.',
    rate_limited: 'Trop de demandes. Réessayez dans {{retryAfter}}.',
    internal_error:
      'Un problème est survenu de notre côté. Réessayez dans un instant.',
    session_expired: 'Votre session a expiré. Reconnectez-vous.',
    phone_invalid:
      'Ce numéro n’est pas valide. Saisissez 10\u00a0chiffres, comme 0780 000 123.',
    phone_prefix_unsupported: '$t(common.phoneError.unsupportedPrefix)',
    code_resend_too_soon:
      'Un code vient d’être envoyé. Vous pourrez en demander un autre dans {{retryAfter}}.',
    code_request_limit:
      'Trop de codes ont été envoyés à ce numéro. Réessayez dans {{retryAfter}}.',
    code_incorrect: 'Code incorrect. Vérifiez le SMS. {{attemptsLeft}}',
    code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    code_attempts_exhausted:
      'Trop de codes incorrects. Demandez-en un nouveau.',
    sms_unavailable:
      'Le SMS n’a pas pu être envoyé. Réessayez dans un instant.',
    verification_expired:
      'Votre vérification a expiré. Demandez un nouveau code.',
    device_not_trusted:
      'Ce téléphone n’est pas reconnu. Vérifiez d’abord votre numéro avec un code.',
    account_not_found:
      'Ce numéro n’a pas de compte Agaseke. Vérifiez-le ou créez un compte.',
    phone_taken: 'Ce numéro a déjà un compte. Connectez-vous.',
    name_invalid:
      'Saisissez votre nom complet tel qu’il figure sur votre carte d’identité.',
    name_too_long:
      'Ce nom est trop long. Utilisez au plus {{maxLength}}\u00a0caractères.',
    national_id_invalid:
      'Le numéro de carte d’identité compte 16\u00a0chiffres. Vérifiez votre carte.',
    national_id_taken:
      'Cette carte d’identité a déjà un compte. Connectez-vous avec son numéro ou contactez l’assistance.',
    national_id_mismatch:
      'Cette carte d’identité ne correspond pas au compte. {{attemptsLeft}}',
    pin_reset_limit:
      'Trop de tentatives de réinitialisation du PIN. Réessayez dans {{retryAfter}}.',
    pin_invalid: 'Le PIN compte 5\u00a0chiffres. Saisissez-le à nouveau.',
    pin_too_simple:
      'Ce PIN est facile à deviner. Évitez les chiffres identiques ou qui se suivent, comme 11111 ou 12345.',
    pin_incorrect: 'PIN incorrect. {{attemptsLeft}}',
    pin_unchanged: 'Le nouveau PIN doit être différent de l’actuel.',
    pin_required: 'Après un verrouillage, saisissez une fois votre PIN.',
    biometric_key_rejected:
      'La biométrie est désactivée. Saisissez votre PIN, puis réactivez-la dans Profil.',
    device_name_invalid:
      'Saisissez un nom de {{maxLength}}\u00a0caractères au plus.',
    deletion_blocked:
      'Votre compte ne peut pas encore être supprimé. Voyez ce qu’il reste à faire.',
    closing_transfer_unavailable:
      'Ce transfert gratuit ne vaut que pour un solde entier trop petit pour être envoyé. Revenez en arrière et vérifiez votre solde.',
    account_locked:
      'Votre compte est verrouillé après trop de PIN incorrects. Réessayez dans {{retryAfter}}.',
    loan_product_unavailable:
      'Ce prêt n’est plus proposé. Revenez en arrière et choisissez-en un autre.',
    loan_term_invalid:
      'Cette durée n’est pas proposée. Durées possibles, en mois\u00a0: {{terms}}.',
    loan_terms_changed:
      'Le coût de ce prêt a changé. Relisez les informations clés et confirmez à nouveau.',
    loan_purpose_invalid:
      'Indiquez l’objet du prêt, en {{maxLength}}\u00a0caractères au plus.',
    business_name_invalid:
      'Saisissez le nom de votre activité, en {{maxLength}}\u00a0caractères au plus.',
    business_sales_invalid:
      'Saisissez des ventes mensuelles entre {{minAmount}} et {{maxAmount}}.',
    tin_invalid:
      'Un TIN compte 9\u00a0chiffres. Vérifiez-le ou laissez le champ vide.',
    loan_application_open: 'Vous avez déjà une demande ou un prêt de ce type.',
    loan_installment_late:
      'Réglez votre échéance en retard avant de demander un autre prêt.',
    loan_blocked_by_pin_reset:
      'Après une réinitialisation du PIN, attendez la fin du plafond pour demander un prêt.',
    loan_already_decided: 'Cette demande n’est plus en attente de décision.',
    loan_not_active: 'Il n’y a rien à rembourser sur ce prêt.',
    standing_order_day_invalid: 'Choisissez un jour du 1 au {{maxDay}}.',
    amount_below_minimum:
      'Ce montant est trop bas. Saisissez entre {{minAmount}} et {{maxAmount}}.',
    amount_above_maximum:
      'Ce montant est trop élevé. Saisissez entre {{minAmount}} et {{maxAmount}}.',
    insufficient_balance:
      'Solde insuffisant. Déposez {{missingAmount}} pour effectuer ce paiement.',
    daily_limit_exceeded:
      'Ce paiement dépasse votre plafond journalier de {{limitAmount}}. Vous pouvez encore payer {{remainingAmount}} aujourd’hui. Le plafond repart à zéro à minuit.',
    pin_reset_cap_exceeded:
      'Après une réinitialisation du PIN, les paiements sont limités à {{limitAmount}} par jour. Vous pouvez encore payer {{remainingAmount}} aujourd’hui.',
    wallet_frozen:
      'Votre portefeuille est gelé. Vous pouvez recevoir de l’argent, mais pas payer. Contactez l’assistance pour le débloquer.',
    wallet_closed: 'Ce portefeuille est clôturé. Contactez l’assistance.',
    total_changed:
      'Le total est maintenant de {{totalAmount}}. Rien n’a été payé. Vérifiez-le et confirmez à nouveau.',
    idempotency_key_reused:
      'Une version précédente de ce paiement a déjà été envoyée. Consultez l’historique avant de payer à nouveau.',
    idempotency_key_voided:
      'Ce paiement a été annulé et aucun argent n’a été débité. Vous pouvez le recommencer.',
    provider_unavailable:
      'Le fournisseur ne répond pas. Aucun argent n’a été débité. Réessayez dans quelques minutes.',
    date_range_invalid: 'La date de début ne doit pas dépasser la date de fin.',
    statement_range_too_long:
      'Un relevé couvre au plus {{maxMonths}}\u00a0mois. Choisissez une période plus courte.',
    statement_too_large:
      'Un PDF contient au plus {{maxRows}} transactions. Choisissez une période plus courte, ou le format CSV.',
    bundle_unavailable:
      'Ce forfait n’est plus en vente. Choisissez-en un autre.',
    bundle_price_changed:
      'Ce forfait coûte maintenant {{priceAmount}}. Choisissez-le à nouveau pour l’acheter au nouveau prix.',
    bundle_network_mismatch:
      'Ce forfait est destiné à l’autre réseau. Choisissez-en un pour le réseau de ce numéro.',
    tax_reference_invalid:
      'Une référence fiscale ne contient que des chiffres. Saisissez le Doc ID de votre déclaration.',
    tax_reference_not_found:
      'Référence introuvable. Saisissez le Doc ID de votre déclaration, et non votre TIN.',
    tax_already_paid: 'Cet impôt est déjà payé. Rien n’est dû.',
    tax_above_limit:
      'Cet impôt ne peut pas être payé ici\u00a0: un paiement est limité à {{maxAmount}}. Payez-le à la banque.',
    tax_payment_pending:
      'Un paiement est en cours pour cette référence. Attendez son résultat avant de payer à nouveau.',
    tax_bill_changed:
      'Un autre paiement vient d’être fait pour cette référence, le vôtre n’a donc pas été envoyé. Vérifiez le solde dû.',
    meter_invalid:
      'Ce numéro de compteur n’est pas valide. Saisissez les chiffres du compteur, généralement 11.',
    meter_not_found:
      'Ce compteur est introuvable. Vérifiez le numéro et réessayez.',
    recipient_is_self:
      'C’est votre propre numéro. Saisissez celui d’une autre personne.',
    recipient_has_no_wallet: 'Ce numéro n’a pas de portefeuille Agaseke.',
    recipient_not_found:
      'Ce compte est introuvable. Vérifiez le numéro et réessayez.',
    account_number_invalid:
      'Un numéro de compte a de {{minLength}} à {{maxLength}}\u00a0chiffres. Vérifiez-le et réessayez.',
    institution_unavailable:
      'Cette banque ou ce portefeuille n’est pas disponible. Faites un autre choix.',
    request_reason_required: 'Indiquez le motif de la demande.',
    request_limit_reached:
      'Vous avez déjà {{maxCount}} demandes en attente auprès de cette personne. Attendez sa réponse ou annulez-en une.',
    request_expired:
      'Cette demande a expiré et rien n’a été débité. Demandez-en une nouvelle.',
    request_not_pending: 'Cette demande a déjà été payée, refusée ou annulée.',
    requester_unavailable:
      'L’auteur de cette demande ne peut plus être payé. Rien n’a été débité.',
    ticket_subject_invalid:
      'Saisissez un objet de {{maxLength}}\u00a0caractères au plus.',
    ticket_body_invalid:
      'Saisissez un message de {{maxLength}}\u00a0caractères au plus.',
    ticket_message_limit:
      'Cette conversation a atteint {{maxCount}} messages. Veuillez en commencer une autre.',
    attachment_limit: 'Vous pouvez joindre {{maxCount}} fichiers au plus.',
    attachment_too_large:
      'Un fichier est trop volumineux pour être joint. La limite est de {{maxMegabytes}}\u00a0Mo par fichier.',
    attachment_type_unsupported:
      'Joignez uniquement des images (JPEG, PNG, WebP) ou des fichiers PDF.',
    note_too_long:
      'La note est trop longue. Utilisez au plus {{maxLength}}\u00a0caractères.',
    nickname_invalid:
      'Saisissez un surnom de 1 à {{maxLength}}\u00a0caractères.',
    saved_recipient_limit:
      'Vous pouvez enregistrer {{maxCount}} bénéficiaires au plus. Supprimez-en un dans Profil.',
    token_resend_unavailable:
      'Le SMS peut être renvoyé 3\u00a0fois, pendant 24\u00a0heures. Copiez plutôt le code depuis ce reçu.',
    api_key_invalid:
      'Cette clé d’API n’est pas valide. Demandez-en une autre à l’assistance.',
    merchant_not_found:
      'Aucun commerçant n’a ce code. Vérifiez-le auprès du commerçant.',
    agent_not_found: 'Aucun agent n’a ce code. Vérifiez-le auprès de l’agent.',
    cashout_already_active:
      'Vous avez déjà un code de retrait. Utilisez-le ou annulez-le d’abord.',
    cashout_not_found: 'Ce numéro n’a aucun retrait chez cet agent.',
    cashout_not_active:
      'Ce code de retrait n’est plus actif. Consultez le résultat dans l’historique.',
    cashout_code_incorrect: 'Code de retrait incorrect. {{attemptsLeft}}',
  },
  attemptsLeft_one: 'Il reste {{count}}\u00a0essai.',
  attemptsLeft_other: 'Il reste {{count}}\u00a0essais.',
  duration: {
    seconds_one: '{{count}}\u00a0seconde',
    seconds_other: '{{count}}\u00a0secondes',
    minutes_one: '{{count}}\u00a0minute',
    minutes_other: '{{count}}\u00a0minutes',
    hours_one: '{{count}}\u00a0heure',
    hours_other: '{{count}}\u00a0heures',
  },
};
