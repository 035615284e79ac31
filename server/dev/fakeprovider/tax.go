package fakeprovider

import (
	"net/http"
	"regexp"
	"strconv"

	"agaseke/server/internal/provider"
	"agaseke/server/internal/provider/gsma"
)

// One reference of each family. The first digit of a reference of 8 to 14
// digits selects its family, so each test can use a bill of its own.
const (
	FullPaymentTaxReference    = "1000000001"
	PartialPaymentTaxReference = "2000000001"
	PaidTaxReference           = "3000000001"
	UnknownTaxReference        = "4000000001"
)

type taxFamily struct {
	taxType       string
	amount        int64
	minimumAmount int64
}

var (
	taxReferencePattern = regexp.MustCompile(`^[123]\d{7,13}$`)

	taxFamilies = map[byte]taxFamily{
		'1': {taxType: "Trading licence", amount: 30_000, minimumAmount: 30_000},
		'2': {taxType: "Income tax", amount: 120_000, minimumAmount: 1_000},
		'3': {taxType: "VAT"},
	}
)

// getTaxBalance returns the reference's family, less what was paid on it.
func (server *Server) getTaxBalance(reference string) taxFamily {
	balance := taxFamilies[reference[0]]
	balance.amount -= server.taxPaid[reference]
	balance.minimumAmount = min(balance.minimumAmount, balance.amount)
	return balance
}

// payTax returns a GSMA error code if the bill does not accept amount.
func (server *Server) payTax(reference string, amount int64) string {
	balance := server.getTaxBalance(reference)
	if amount > balance.amount {
		return "overPaymentNotAllowed"
	}
	if amount < balance.minimumAmount {
		return "underPaymentNotAllowed"
	}
	server.taxPaid[reference] += amount
	return ""
}

func (server *Server) listBills(name provider.Name, request *http.Request) response {
	if name != provider.Tax {
		return notFoundResponse
	}
	return server.readAccount(name, request, func(reference, holderName string) any {
		balance := server.getTaxBalance(reference)
		status := "unpaid"
		if balance.amount == 0 {
			status = gsma.BillStatusPaid
		} else if server.taxPaid[reference] > 0 {
			status = "partialpaid"
		}
		return []gsma.Bill{{
			Reference:        reference,
			Status:           status,
			AmountDue:        strconv.FormatInt(balance.amount, 10),
			MinimumAmountDue: strconv.FormatInt(balance.minimumAmount, 10),
			Currency:         gsma.Currency,
			Metadata: gsma.Pairs{
				{Key: gsma.KeyTaxpayerName, Value: holderName},
				{Key: gsma.KeyTaxType, Value: balance.taxType},
			},
		}}
	})
}
