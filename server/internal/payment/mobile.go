package payment

import (
	"cmp"
	"context"

	"agaseke/server/internal/operation"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

var networkProviders = map[phone.Network]provider.Name{
	phone.NetworkA: provider.NetworkA,
	phone.NetworkB: provider.NetworkB,
}

// GetNetworkProvider returns the provider of a mobile network.
func GetNetworkProvider(network phone.Network) provider.Name {
	return networkProviders[network]
}

func defineTopUp() Definition {
	return Definition{
		Type:          TypeTopUp,
		Direction:     DirectionIn,
		MinAmount:     100,
		MaxAmount:     MaxAmount,
		FindRecipient: FindSubscriber,
		OperationKind: operation.KindCollection,
	}
}

// FindSubscriber returns the account of a phone number at its network, without a lookup.
func FindSubscriber(_ context.Context, _ user.User, target Target) (Recipient, error) {
	number, err := phone.Parse(target.Account)
	if err != nil {
		return Recipient{}, err
	}
	network := cmp.Or(target.Network, phone.GetNetwork(number))
	return Recipient{
		Account:         number,
		Network:         network,
		ProviderAccount: provider.Account{Provider: networkProviders[network], Number: number},
	}, nil
}
