import type { Translation } from '../../types';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  codes: {
    api_unreachable:
      'Agaseke ntiboneka. Reba interineti yawe wongere ugerageze.',
    unknown_error: 'Habaye ikibazo. Ongera ugerageze.',
    invalid_request: 'Hari amakuru atemewe. Yagenzure wongere ugerageze.',
    body_too_large:
      'Ibyo wanditse ni byinshi cyane. Bigabanye wongere ugerageze.',
    not_found: 'Ibyo ushaka ntibibonetse. Subira inyuma wongere ugerageze.',
    rate_limited:
      'Wagerageje inshuro nyinshi. Tegereza {{retryAfter}} wongere ugerageze.',
    internal_error:
      'Habaye ikibazo ku ruhande rwacu. Ongera ugerageze mu kanya.',
    session_expired: 'Igihe cyo kuba muri konti cyarangiye. Ongera winjire.',
    phone_invalid:
      'Iyo nimero ya telefoni ntiyemewe. Andika imibare\u00a010, nka 0780 000 123.',
    phone_prefix_unsupported: '$t(common.phoneError.unsupportedPrefix)',
    code_resend_too_soon:
      'Tumaze kukoherereza umubare ngenzuzi. Tegereza {{retryAfter}} usabe undi.',
    code_request_limit:
      'Iyi nimero yohererejwe imibare ngenzuzi myinshi. Tegereza {{retryAfter}} wongere ugerageze.',
    code_incorrect: 'Umubare ngenzuzi si wo. Reba SMS. {{attemptsLeft}}',
    code_expired: 'Uyu mubare ngenzuzi warengeje igihe. Saba undi.',
    code_attempts_exhausted:
      'Wibeshye inshuro nyinshi. Saba undi mubare ngenzuzi.',
    sms_unavailable: 'Ntitwashoboye kohereza SMS. Ongera ugerageze mu kanya.',
    verification_expired:
      'Igenzura ryawe ryarengeje igihe. Saba undi mubare ngenzuzi.',
    device_not_trusted:
      'Iyi telefoni ntituyizi. Banza wemeze nimero yawe ukoresheje umubare ngenzuzi.',
    account_not_found:
      'Iyi nimero nta konti ya Agaseke ifite. Yigenzure cyangwa ufungure konti.',
    phone_taken: 'Iyi nimero isanzwe ifite konti. Yinjiremo.',
    name_invalid: 'Andika amazina yombi nk’uko ari ku ndangamuntu.',
    name_too_long:
      'Aya mazina ni maremare cyane. Nturenze inyuguti\u00a0{{maxLength}}.',
    national_id_invalid:
      'Nimero y’indangamuntu igira imibare\u00a016. Reba indangamuntu yawe.',
    national_id_taken:
      'Iyi ndangamuntu isanzwe ifite konti. Injira ukoresheje nimero yayo cyangwa usabe ubufasha.',
    national_id_mismatch:
      'Iyi ndangamuntu ntihuye n’iya konti. {{attemptsLeft}}',
    pin_reset_limit:
      'Wagerageje guhindura PIN inshuro nyinshi. Tegereza {{retryAfter}} wongere ugerageze.',
    pin_invalid: 'PIN igira imibare\u00a05. Ongera uyandike.',
    pin_too_simple:
      'Iyi PIN yoroshye gufindura. Irinde imibare isa cyangwa ikurikirana, nka 11111 cyangwa 12345.',
    pin_incorrect: 'PIN si yo. {{attemptsLeft}}',
    pin_unchanged: 'PIN nshya igomba gutandukana n’iyo usanganywe.',
    pin_required: 'Nyuma yo gufungwa kwa konti, banza wandike PIN yawe.',
    biometric_key_rejected:
      'Igikumwe cyangwa isura byahagaritswe. Andika PIN, wongere ubifungure mu Mwirondoro.',
    device_name_invalid: 'Andika izina ritarenze inyuguti\u00a0{{maxLength}}.',
    deletion_blocked:
      'Konti yawe ntishobora gusibwa ubu. Reba ibyo ubanza gukora.',
    closing_transfer_unavailable:
      'Kohereza ku buntu bishoboka gusa iyo asigaye yose ari make cyane. Subira inyuma urebe asigaye.',
    account_locked:
      'Konti yafunzwe kuko wibeshye PIN inshuro nyinshi. Tegereza {{retryAfter}} wongere ugerageze.',
    loan_product_unavailable:
      'Iyi nguzanyo ntigitangwa. Subira inyuma uhitemo indi.',
    loan_term_invalid: 'Iki gihe ntigitangwa. Hitamo muri aya mezi: {{terms}}.',
    loan_terms_changed:
      'Ikiguzi cy’iyi nguzanyo cyahindutse. Reba amakuru y’ingenzi wongere wemeze.',
    loan_purpose_invalid:
      'Andika icyo inguzanyo igenewe, mu nyuguti zitarenze {{maxLength}}.',
    business_name_invalid:
      'Andika izina ry’ubucuruzi bwawe, mu nyuguti zitarenze {{maxLength}}.',
    business_sales_invalid:
      'Andika ayo ucuruza ku kwezi, hagati ya {{minAmount}} na {{maxAmount}}.',
    tin_invalid: 'TIN igizwe n’imibare\u00a09. Yigenzure cyangwa uyireke.',
    loan_application_open:
      'Usanzwe ufite ubusabe cyangwa inguzanyo y’ubu bwoko.',
    loan_installment_late:
      'Banza wishyure ibirarane mbere yo gusaba indi nguzanyo.',
    loan_blocked_by_pin_reset:
      'Nyuma yo guhindura PIN wibagiwe, ntushobora gusaba inguzanyo kugeza igihe amafaranga ntarengwa azasubira uko yari.',
    loan_already_decided: 'Ubu busabe ntibugitegereje icyemezo.',
    loan_not_active: 'Nta cyo kwishyura kiri kuri iyi nguzanyo.',
    standing_order_day_invalid:
      'Hitamo itariki kuva kuri 1 kugeza kuri {{maxDay}}.',
    amount_below_minimum:
      'Aya mafaranga ni make cyane. Andika hagati ya {{minAmount}} na {{maxAmount}}.',
    amount_above_maximum:
      'Aya mafaranga ni menshi cyane. Andika hagati ya {{minAmount}} na {{maxAmount}}.',
    insufficient_balance:
      'Amafaranga ntahagije. Bitsa {{missingAmount}} kugira ngo wishyure.',
    daily_limit_exceeded:
      'Urengeje amafaranga ntarengwa ku munsi, ari yo {{limitAmount}}. Uyu munsi usigaje {{remainingAmount}}. Bitangira bushya saa sita z’ijoro.',
    pin_reset_cap_exceeded:
      'Nyuma yo guhindura PIN wibagiwe, nturenza {{limitAmount}} ku munsi. Uyu munsi usigaje {{remainingAmount}}.',
    wallet_frozen:
      'Ikofi yawe yahagaritswe. Ushobora kwakira amafaranga ariko ntushobora kwishyura. Saba ubufasha.',
    wallet_closed: 'Iyi kofi yafunzwe burundu. Saba ubufasha.',
    total_changed:
      'Igiteranyo ubu ni {{totalAmount}}. Nta cyishyuwe. Kigenzure wongere wemeze.',
    idempotency_key_reused:
      'Ubu bwishyu bwari bwamaze koherezwa. Reba mu bikorwa mbere yo kongera kwishyura.',
    idempotency_key_voided:
      'Ubu bwishyu bwahagaritswe kandi nta mafaranga yavuyeho. Ushobora kongera kubutangira.',
    provider_unavailable:
      'Utanga serivisi ntari gusubiza. Nta mafaranga yavuyeho. Ongera ugerageze mu minota mike.',
    date_range_invalid: 'Itariki yo gutangira ntigomba kurenga iyo kurangiza.',
    statement_range_too_long:
      'Raporo ya konti ntirenza amezi\u00a0{{maxMonths}}. Hitamo igihe kigufi.',
    statement_too_large:
      'PDF ntirenza ibikorwa {{maxRows}}. Hitamo igihe kigufi, cyangwa CSV.',
    bundle_unavailable: 'Iyi paki ntikigurishwa. Hitamo indi.',
    bundle_price_changed:
      'Iyi paki ubu igura {{priceAmount}}. Ongera uyihitemo uyigure ku giciro gishya.',
    bundle_network_mismatch:
      'Iyi paki ni iy’undi muyoboro. Hitamo iy’umuyoboro w’iyi nimero.',
    tax_reference_invalid:
      'Nimero ya RRA igizwe n’imibare gusa. Andika Doc ID iri ku imenyekanisha ryawe.',
    tax_reference_not_found:
      'Iyi nimero ntiyabonetse. Andika Doc ID iri ku imenyekanisha ryawe, si TIN.',
    tax_already_paid: 'Uyu musoro wamaze kwishyurwa. Nta gisigaye.',
    tax_above_limit:
      'Uyu musoro ntiwakwishyurirwa hano: ubwishyu bumwe ntiburenza {{maxAmount}}. Wishyurire kuri banki.',
    tax_payment_pending:
      'Hari ubwishyu bw’iyi nimero bugitunganywa. Tegereza igisubizo mbere yo kongera kwishyura.',
    tax_bill_changed:
      'Hari ubundi bwishyu bumaze gukorwa kuri iyi nimero, ubwawe ntibwoherejwe. Reba asigaye kwishyurwa.',
    meter_invalid:
      'Iyo si nimero ya cashpower. Andika imibare iri kuri mubazi, akenshi ni 11.',
    meter_not_found: 'Iyi mubazi ntibonetse. Genzura nimero wongere ugerageze.',
    recipient_is_self: 'Iyi ni nimero yawe. Andika iy’undi muntu.',
    recipient_has_no_wallet: 'Iyi nimero nta kofi ya Agaseke ifite.',
    recipient_not_found:
      'Ntitubonye iyi konti. Genzura nimero wongere ugerageze.',
    account_number_invalid:
      'Nimero ya konti igira imibare\u00a0{{minLength}} kugeza kuri {{maxLength}}. Yigenzure wongere ugerageze.',
    institution_unavailable: 'Iyi banki cyangwa ikofi ntiboneka. Hitamo indi.',
    request_reason_required: 'Andika impamvu usaba aya mafaranga.',
    request_limit_reached:
      'Usanzwe ufite ubusabe {{maxCount}} butegereje kuri uyu muntu. Tegereza igisubizo cyangwa uhagarike bumwe.',
    request_expired:
      'Igihe cy’ubu busabe cyarangiye, nta mafaranga yakuweho. Saba ubundi.',
    request_not_pending:
      'Ubu busabe bwamaze kwishyurwa, kwangwa cyangwa guhagarikwa.',
    requester_unavailable:
      'Uwohereje ubu busabe ntagishobora kwishyurwa. Nta mafaranga yakuweho.',
    ticket_subject_invalid:
      'Andika ingingo itarengeje inyuguti\u00a0{{maxLength}}.',
    ticket_body_invalid:
      'Andika ubutumwa butarengeje inyuguti\u00a0{{maxLength}}.',
    ticket_message_limit:
      'Iki kiganiro kigeze ku butumwa {{maxCount}}. Tangira ikindi.',
    attachment_limit: 'Ushobora komekaho dosiye zitarenze {{maxCount}}.',
    attachment_too_large:
      'Hari dosiye nini cyane idashobora komekwa. Buri dosiye ntigomba kurenza MB\u00a0{{maxMegabytes}}.',
    attachment_type_unsupported:
      'Omekaho amafoto (JPEG, PNG, WebP) cyangwa dosiye za PDF gusa.',
    note_too_long:
      'Ubutumwa ni burebure cyane. Koresha inyuguti zitarenze {{maxLength}}.',
    nickname_invalid:
      'Andika izina rifite inyuguti\u00a01 kugeza kuri {{maxLength}}.',
    saved_recipient_limit:
      'Ushobora kubika abakira {{maxCount}} gusa. Banza usibe umwe mu Mwirondoro.',
    token_resend_unavailable:
      'SMS yongera koherezwa inshuro 3 gusa, mu masaha\u00a024. Koporora tokeni iri kuri iyi nyemezabwishyu.',
    api_key_invalid:
      'Uru rufunguzo rwa API ntirwemewe. Saba abashinzwe ubufasha urundi.',
    merchant_not_found: 'Nta mucuruzi ufite iyi kode. Baza umucuruzi.',
    agent_not_found: 'Nta mu-agent ufite iyi kode. Baza umu-agent.',
    cashout_already_active:
      'Usanzwe ufite kode yo kubikuza. Banza uyikoreshe cyangwa uyihagarike.',
    cashout_not_found: 'Iyi nimero nta kubikuza ifite kuri uyu mu-agent.',
    cashout_not_active:
      'Iyi kode yo kubikuza ntigikora. Reba uko byagenze mu bikorwa.',
    cashout_code_incorrect: 'Kode yo kubikuza si yo. {{attemptsLeft}}',
  },
  attemptsLeft_one: 'Usigaje kugerageza inshuro\u00a0{{count}}.',
  attemptsLeft_other: 'Usigaje kugerageza inshuro\u00a0{{count}}.',
  duration: {
    seconds_one: 'isegonda\u00a0{{count}}',
    seconds_other: 'amasegonda\u00a0{{count}}',
    minutes_one: 'umunota\u00a0{{count}}',
    minutes_other: 'iminota\u00a0{{count}}',
    hours_one: 'isaha\u00a0{{count}}',
    hours_other: 'amasaha\u00a0{{count}}',
  },
};
