import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {CookInProgress} from '../../../domain/cooking/cook';
import {dataCleared, opened} from '../../lifecycle';

export const cookSlice = createSlice({
  name: 'cook',
  initialState: null as CookInProgress | null,
  reducers: {
    cookChanged: (_, {payload}: PayloadAction<CookInProgress | null>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(opened, (_, {payload}) => payload.cook).addCase(dataCleared, () => null),
});

export const {cookChanged} = cookSlice.actions;
