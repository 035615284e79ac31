// Package app builds the server from its Config and Dependencies.
package app

import (
	"agaseke/server/internal/auth"
	"agaseke/server/internal/bill"
	"agaseke/server/internal/cashout"
	"agaseke/server/internal/deletion"
	"agaseke/server/internal/event"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/metrics"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/paymentrequest"
	"agaseke/server/internal/queue"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/reversal"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/support"
	"agaseke/server/internal/transfer"
)

// App is one server instance.
type App struct {
	httpapi.Services
	Reversals  *reversal.Service
	config     Config
	deps       Dependencies
	smsOutbox  *sms.Outbox
	mailOutbox *mail.Outbox
}

// New builds the services. Serve, StartWorker and the jobs of ListJobs run them; Close releases them.
func New(config Config, deps Dependencies) *App {
	tasks := queue.New(deps.Redis, config.RedisNamespace)
	a := &App{config: config, deps: deps}
	a.DB = deps.DB
	a.Clock = deps.Clock
	a.Events = event.NewBus(deps.Redis, config.RedisNamespace)
	a.Limiter = ratelimit.New(deps.Redis, config.RedisNamespace, deps.Clock)
	a.Metrics = metrics.New(deps.DB, deps.Clock)
	a.smsOutbox = sms.NewOutbox(deps.DB, deps.Clock, tasks, deps.SMSGateway)
	a.mailOutbox = mail.NewOutbox(deps.DB, deps.Clock, tasks, deps.MailGateway)
	a.Notifications = notification.NewService(deps.DB, deps.Clock, tasks, a.Events, a.smsOutbox)
	a.Operations = operation.NewService(deps.DB, deps.Clock, tasks, deps.Providers, config.PublicURL)
	a.Auth = auth.NewService(config.Auth, deps.DB, deps.Clock, deps.SMSGateway, a.smsOutbox, a.Events)
	a.Payments = payment.NewService(payment.Dependencies{
		DB:            deps.DB,
		Clock:         deps.Clock,
		Auth:          a.Auth,
		Events:        a.Events,
		Limiter:       a.Limiter,
		Notifications: a.Notifications,
		Operations:    a.Operations,
		SMSOutbox:     a.smsOutbox,
	})
	a.Payments.Register(bill.DefineAirtime())
	a.Payments.Register(bill.DefineElectricity(deps.Providers))
	a.Guests = guest.NewService(guest.Dependencies{
		DB:         deps.DB,
		Clock:      deps.Clock,
		Limiter:    a.Limiter,
		Operations: a.Operations,
		Payments:   a.Payments,
		SMSOutbox:  a.smsOutbox,
	})
	a.Reversals = reversal.NewService(deps.Clock, a.Notifications)
	a.Payments.Register(transfer.Define(deps.DB, deps.Providers))
	a.PaymentRequests = paymentrequest.NewService(paymentrequest.Dependencies{
		DB:            deps.DB,
		Clock:         deps.Clock,
		Events:        a.Events,
		Limiter:       a.Limiter,
		Notifications: a.Notifications,
		Payments:      a.Payments,
	})
	a.Merchants = merchant.NewService(merchant.Dependencies{DB: deps.DB, Limiter: a.Limiter, Payments: a.Payments, Providers: deps.Providers})
	a.CashOuts = cashout.NewService(deps.DB, deps.Clock, a.Payments, config.Auth.HashSecret)
	a.Payments.Register(bill.DefineBundle(deps.DB))
	a.Payments.Register(bill.DefineTax(deps.DB, deps.Providers))
	a.Partners = partner.NewService(deps.DB, deps.Clock, a.Events, a.Notifications, a.Payments)
	a.Loans = loan.NewService(loan.Dependencies{
		DB:            deps.DB,
		Clock:         deps.Clock,
		Auth:          a.Auth,
		Events:        a.Events,
		Notifications: a.Notifications,
		Partners:      a.Partners,
		Payments:      a.Payments,
		Queue:         tasks,
	})
	a.Support = support.NewService(support.Dependencies{
		DB:                  deps.DB,
		Clock:               deps.Clock,
		Events:              a.Events,
		Limiter:             a.Limiter,
		MailOutbox:          a.mailOutbox,
		Notifications:       a.Notifications,
		AttachmentDirectory: config.AttachmentDirectory,
	})
	a.Payments.Register(deletion.DefineClosingTransfer(deps.DB))
	a.Deletions = deletion.NewService(deletion.Dependencies{
		DB:            deps.DB,
		Clock:         deps.Clock,
		Auth:          a.Auth,
		Notifications: a.Notifications,
		Partners:      a.Partners,
		SMSOutbox:     a.smsOutbox,
		Support:       a.Support,
	})
	return a
}

// Close sends the buffered events and closes every WebSocket.
func (a *App) Close() {
	a.Events.Close()
}
