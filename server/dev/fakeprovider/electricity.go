package fakeprovider

import (
	"fmt"
	"math/rand/v2"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/provider/gsma"
)

const vatPercent = 18

// tariffBlocks price a month's consumption in order, before VAT.
var tariffBlocks = []struct{ sizeKWh, pricePerKWh int64 }{
	{sizeKWh: 20, pricePerKWh: 89},
	{sizeKWh: 30, pricePerKWh: 310},
	{sizeKWh: 1_000_000_000, pricePerKWh: 369},
}

type meterMonth struct{ meterNumber, month string }

// buyUnits returns the kWh that amount buys after the month's earlier purchases.
func (server *Server) buyUnits(meterNumber string, amount int64) string {
	key := meterMonth{meterNumber: meterNumber, month: server.options.Clock.Now().In(clock.Kigali).Format("2006-01")}
	earlierAmount := server.meterSpending[key]
	server.meterSpending[key] += amount
	tenths := calculateUnitTenths(earlierAmount+amount) - calculateUnitTenths(earlierAmount)
	return fmt.Sprintf("%d.%d", tenths/10, tenths%10)
}

// calculateUnitTenths returns the tenths of a kWh that a month's total buys.
func calculateUnitTenths(amount int64) int64 {
	remainingCentimes := amount * 100
	var tenths int64
	for _, block := range tariffBlocks {
		centimesPerKWh := block.pricePerKWh * (100 + vatPercent)
		spentCentimes := min(remainingCentimes, block.sizeKWh*centimesPerKWh)
		tenths += spentCentimes * 10 / centimesPerKWh
		remainingCentimes -= spentCentimes
	}
	return tenths
}

func generateTokens(meterNumber string) []string {
	tokens := make([]string, 1)
	if meterNumber == KeyChangeMeterNumber {
		tokens = make([]string, len(gsma.TokenKeys))
	}
	for index := range tokens {
		tokens[index] = fmt.Sprintf("%010d%010d", rand.Int64N(1e10), rand.Int64N(1e10))
	}
	return tokens
}
