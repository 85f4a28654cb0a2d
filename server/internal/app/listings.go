package app

func (a *App) wireListings() error {
	return nil
}
